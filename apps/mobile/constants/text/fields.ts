import { defineText } from './define-text';

export const fields = defineText(
  {
    dateExample: 'Example: 2024-01-31 or R6.1.31',
    timeExample: 'Example: 10:30 or 2 pm',
    pick: { date: 'Choose from a calendar', time: 'Choose from a clock', done: 'Done' },
    photo: {
      label: 'Photo',
      gallery: 'Gallery',
      camera: 'Camera',
      remove: 'Remove the photo',
      cameraRefused:
        'This app is not allowed to use the camera. You can allow it in Settings, or choose a photo from the gallery.',
      failed: 'This photo could not be used. Please try another, and check that the phone has free space.',
    },
  },
  {
    dateExample: '例：2024/1/31、令和6.1.31',
    timeExample: '例：10:30、午後2時',
    pick: { date: 'カレンダーから選ぶ', time: '時計から選ぶ', done: '決定' },
    photo: {
      label: 'お写真',
      gallery: '写真を選ぶ',
      camera: '撮影する',
      remove: '写真を外す',
      cameraRefused: 'カメラの使用が許可されていません。設定で許可するか、保存してある写真からお選びください。',
      failed: 'この写真は使えませんでした。別の写真を選ぶか、端末の空き容量をお確かめください。',
    },
  },
);
