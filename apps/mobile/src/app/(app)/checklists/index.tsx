export { ChecklistsScreen as default } from '../../../features/checklists/checklists-screen';
