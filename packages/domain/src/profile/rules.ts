import { createLocalPhoto } from '../media';
import type { Membership } from '../workspace';
import type { ProfileChanges } from './contract';

type OwnMember = Membership['member'];

function applyPhotoChange(photo: OwnMember['photo'], photoKey: ProfileChanges['photoKey']): OwnMember['photo'] {
  if (photoKey === undefined || photoKey === photo?.key) return photo;
  return photoKey === null ? null : createLocalPhoto(photoKey);
}

export function applyProfileChanges(member: OwnMember, changes: ProfileChanges): OwnMember {
  return {
    ...member,
    phone: changes.phone ?? member.phone,
    language: changes.language ?? member.language,
    photo: applyPhotoChange(member.photo, changes.photoKey),
  };
}

/** Builds a `tel:` URL from a number as typed. An extension follows a comma, which the dialer reads as a pause. */
export function buildPhoneCallUrl(phone: string): string {
  const [number = '', extension = ''] = phone.split(/(?<=\d[\s,]*)(?:ext\.?|x|#)/i);
  const keepDigits = (text: string): string => text.replace(/\D/g, '');
  const prefix = /^\D*\+/.test(number) ? '+' : '';
  return `tel:${prefix}${[number, extension].map(keepDigits).filter(Boolean).join(',')}`;
}
