export { InspectionTemplateScreen as default } from '../../../../features/inspections/template-screen';
