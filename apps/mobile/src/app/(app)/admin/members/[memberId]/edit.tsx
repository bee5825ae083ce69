export { EditMemberScreen as default } from '../../../../../features/admin/members/edit-member-screen';
