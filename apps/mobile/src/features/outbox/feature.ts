import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { Feature } from '../session';
import { outboxStrings } from './strings';

export const outboxFeature: Feature = {
  menuItems: [
    { group: 'account', order: 80, label: outboxStrings.getLocalizedText('title'), icon: CloudUpload, href: '/outbox' },
  ],
};
