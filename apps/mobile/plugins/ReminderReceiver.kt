package memorial.reminders

import android.content.Context
import android.content.Intent
import android.text.format.DateUtils
import expo.modules.notifications.notifications.model.NotificationRequest
import expo.modules.notifications.notifications.triggers.DateTrigger
import expo.modules.notifications.service.NotificationsService

private const val AFTER_BOOT_MS = 30_000L

/** At boot the library deletes what fell due while the phone was off. Today's reminders are moved ahead first. */
class ReminderReceiver : NotificationsService() {
  override fun onSetupScheduledNotifications(context: Context, intent: Intent) {
    val scheduling = getSchedulingDelegate(context)
    val soon = System.currentTimeMillis() + AFTER_BOOT_MS
    for (request in scheduling.getAllScheduledNotifications()) {
      val trigger = request.trigger as? DateTrigger ?: continue
      if (trigger.timestamp >= soon || !DateUtils.isToday(trigger.timestamp)) continue
      // Set again, not shown, so that a second boot broadcast or the app's own rebuild replaces it.
      val moved = NotificationRequest(request.identifier, request.content, DateTrigger(trigger.channelId, soon))
      // One failure must not leave the later reminders without their alarms.
      runCatching { scheduling.scheduleNotification(moved) }
    }
    super.onSetupScheduledNotifications(context, intent)
  }
}
