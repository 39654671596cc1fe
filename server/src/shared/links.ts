import type { Link } from '@loquat/domain/common/link';
import QRCode from 'qrcode';

export async function createLink(path: string, origin: string): Promise<Link> {
  const url = new URL(path, origin).href;
  return { url, qrCode: await QRCode.toDataURL(url, { margin: 2, scale: 8 }) };
}
