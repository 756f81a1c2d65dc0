const { cpSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const SOURCE = 'ReminderReceiver.kt';
const OURS = 'memorial.reminders.ReminderReceiver';
const LIBRARYS = 'expo.modules.notifications.service.NotificationsService';
const ACTIONS = [
  'expo.modules.notifications.NOTIFICATION_EVENT',
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.REBOOT',
  'android.intent.action.QUICKBOOT_POWERON',
  'com.htc.intent.action.QUICKBOOT_POWERON',
  'android.intent.action.MY_PACKAGE_REPLACED',
];

const named = (name, attributes) => ({ $: { 'android:name': name, ...attributes } });

function replaceReceiver(config) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  application.receiver = [
    ...(application.receiver ?? []).filter(({ $ }) => ![OURS, LIBRARYS].includes($['android:name'])),
    named(LIBRARYS, { 'tools:node': 'remove' }),
    {
      ...named(OURS, { 'android:exported': 'false' }),
      'intent-filter': [{ action: ACTIONS.map((name) => named(name)) }],
    },
  ];
  return config;
}

function copySource(config) {
  const folder = join(config.modRequest.platformProjectRoot, 'app/src/main/java/memorial/reminders');
  cpSync(join(__dirname, SOURCE), join(folder, SOURCE));
  return config;
}

// expo-notifications finds its receiver by the action, so a subclass can stand in its place.
module.exports = (config) => withDangerousMod(withAndroidManifest(config, replaceReceiver), ['android', copySource]);
