import sharp, { type Sharp } from 'sharp';

export const aPicture = (width = 64, height = 48): Sharp =>
  sharp({ create: { width, height, channels: 3, background: '#4060c0' } });

/** The body of POST /media. */
export function photoForm(content: Buffer | string): FormData {
  const form = new FormData();
  form.append('file', new Blob([typeof content === 'string' ? content : new Uint8Array(content)]), 'photo.jpg');
  return form;
}
