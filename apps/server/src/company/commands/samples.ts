import { writeQrImage } from './qr-image';
import { runStaffCommand } from './staff-command';

// A second run replaces the samples of the first.
const NEWS = `
  delete from staff.announcements where title like '[Sample] %';
  delete from staff.coupons where shop_name like '[Sample] %';
  select staff.publish_announcement('[Sample] Welcome to the members'' club',
    'This is a sample. News from the company appears in this list.', now() - interval '7 days');
  select staff.publish_announcement('[Sample] 合同法要のご案内',
    'これは見本です。実際のご案内ではありません。');
  select staff.publish_coupon('[Sample] Flower shop', '10% off altar flowers. Not a real offer.', 'SAMPLE-01',
    valid_to => staff.today() + 30);
  select staff.publish_coupon('[Sample] 仕出し料理店', '法要のお料理5%引き（見本のため使えません）', 'SAMPLE-02',
    valid_to => staff.today() + 90);
  select staff.publish_coupon('[Sample] Incense shop', 'A free box of incense. Not a real offer.', 'SAMPLE-03',
    valid_to => staff.today() - 1)`;

const QR_CODE = `
  select staff.issue_qr(name => '[Sample] 見本 太郎', reading => 'みほん たろう', birth_date => '1940-05-01',
    death_date => staff.today() - 10,
    services => jsonb_build_array(
      jsonb_build_object('title', '四十九日', 'date', staff.today() + 38, 'venue', '[Sample] 見本会館'))) as code`;

await runStaffCommand(async ({ config, query }) => {
  if (config.production) throw new Error('Samples are refused in production, where every family would see them.');
  await query(NEWS);
  console.log('Two sample announcements and three sample coupons are published.');
  for (const { code } of await query<{ code: string }>(QR_CODE)) {
    console.log(`A sample QR code to scan: ${await writeQrImage(config, code)}`);
  }
});
