import { defineText } from './define-text';

export const qr = defineText(
  {
    title: 'Scan QR',
    aim: 'Hold the QR code from your funeral company inside the frame.',
    capture: 'Capture',
    noCode: { title: 'No QR code was found', message: 'Move closer, in good light, and hold the phone still.' },
    notRecognised: {
      title: 'This code is not recognised',
      message: 'It may have expired. Please ask your funeral company for a new one.',
    },
    alreadyRegistered: {
      title: 'Already registered',
      message: 'Each code can be used once. If you need it again, please ask your funeral company.',
    },
    confirm: {
      title: 'Check the details',
      message: 'These details came from your funeral company. Correct anything that is wrong, then save.',
      services: 'Services to add',
      notSaved: 'Not saved yet',
    },
  },
  {
    title: 'QR読み取り',
    aim: '葬儀社からお渡ししたQRコードを、枠の中に写してください。',
    capture: '読み取る',
    noCode: { title: 'QRコードが見つかりません', message: '明るい場所で、端末を近づけて動かさずにお試しください。' },
    notRecognised: {
      title: 'このコードは使えません',
      message: '有効期限が切れている場合があります。葬儀社に再発行をご依頼ください。',
    },
    alreadyRegistered: {
      title: 'すでに登録されています',
      message: 'コードは一度だけ使えます。もう一度必要な場合は、葬儀社にお問い合わせください。',
    },
    confirm: {
      title: '内容の確認',
      message: '葬儀社から届いた内容です。違うところがあれば直してから、保存してください。',
      services: '一緒に登録する法要',
      notSaved: 'まだ保存されていません',
    },
  },
);
