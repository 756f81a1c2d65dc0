import { qrCodeIn } from '@memorial/core';
import pg from 'pg';
import { writeQrImage } from './qr-image';
import { runStaffCommand } from './staff-command';

await runStaffCommand(async ({ config, query }) => {
  const [typed = '', path] = process.argv.slice(2);
  const code = qrCodeIn(typed);
  if (!code || (path && !/\.(png|svg)$/i.test(path))) {
    throw new Error('Usage: npm run staff:qr -- <code from staff.issue_qr> [file.png | file.svg]');
  }
  const [issued] = await query(`select state, name from staff.qr_codes where code = ${pg.escapeLiteral(code)}`);
  if (!issued) throw new Error('There is no such code.');
  if (issued.state !== 'unused') throw new Error(`This code is ${issued.state}. Reset it first: staff.reset_qr.`);
  console.log(`${issued.name}: ${await writeQrImage(config, code, path)}`);
});
