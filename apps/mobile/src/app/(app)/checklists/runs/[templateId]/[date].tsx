export { ChecklistRunScreen as default } from '../../../../../features/checklists/run-screen';
