import { getSiteChannelName, type Channel, type Language } from '@car-wash/domain';

export function getChannelName({ kind, site, peer }: Channel, language: Language): string {
  return kind === 'direct' ? (peer?.name ?? '') : getSiteChannelName(kind, site?.name ?? '')[language];
}
