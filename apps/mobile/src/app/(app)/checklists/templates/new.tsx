export { ChecklistTemplateScreen as default } from '../../../../features/checklists/template-screen';
