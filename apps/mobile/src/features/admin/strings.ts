import { defineErrorStrings, defineStrings } from '../../i18n';

export const adminStrings = defineStrings(
  'admin',
  { members: 'Members', sites: 'Sites', business: 'Business details', equipmentSetup: 'Equipment setup' },
  { members: 'Personal', sites: 'Sucursales', business: 'Datos del negocio', equipmentSetup: 'Configurar equipos' },
);

defineErrorStrings(
  {
    site_required: 'Choose at least one site',
    site_archived: 'This site is archived. Choose another one.',
    site_name_taken: 'You already have a site with this name',
    site_limit_reached: 'You’ve reached the limit of sites.',
    last_site: 'This is your only active site. Add another one before you archive it.',
    radius_not_integer: 'Enter a whole number of meters',
    position_format: 'Enter latitude and longitude, like 30.2405, -97.7277',
    position_out_of_range: 'That isn’t a place on the map. Latitude comes first.',
    last_owner: 'The business needs an owner. Make someone else an owner first.',
    payroll_id_taken: 'Someone else has this payroll ID',
    email_of_active_member: 'This person is already on your team',
    email_of_invited_member: 'You already invited this person. Resend it from Members.',
    email_of_deactivated_member: 'This person is deactivated. Reactivate them from Members.',
    invite_accepted: 'This person has already joined.',
    member_not_joined: 'This person hasn’t joined yet. Revoke the invite instead.',
    member_erased: 'This person’s account was deleted. Send a new invite instead.',
  },
  {
    site_required: 'Elige al menos una sucursal',
    site_archived: 'Esta sucursal está archivada. Elige otra.',
    site_name_taken: 'Ya tienes una sucursal con este nombre',
    site_limit_reached: 'Llegaste al límite de sucursales.',
    last_site: 'Es tu única sucursal activa. Agrega otra antes de archivarla.',
    radius_not_integer: 'Escribe un número entero de metros',
    position_format: 'Escribe latitud y longitud, como 30.2405, -97.7277',
    position_out_of_range: 'Ese lugar no está en el mapa. La latitud va primero.',
    last_owner: 'El negocio necesita un dueño. Primero dale ese rol a otra persona.',
    payroll_id_taken: 'Otra persona tiene este ID de nómina',
    email_of_active_member: 'Esta persona ya está en tu equipo',
    email_of_invited_member: 'Ya invitaste a esta persona. Reenvía la invitación desde Personal.',
    email_of_deactivated_member: 'Esta persona está de baja. Reactívala desde Personal.',
    invite_accepted: 'Esta persona ya se unió.',
    member_not_joined: 'Esta persona aún no se une. Mejor cancela la invitación.',
    member_erased: 'La cuenta de esta persona se eliminó. Envía una invitación nueva.',
  },
);
