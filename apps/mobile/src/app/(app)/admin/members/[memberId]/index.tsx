export { MemberScreen as default } from '../../../../../features/admin/members/member-screen';
