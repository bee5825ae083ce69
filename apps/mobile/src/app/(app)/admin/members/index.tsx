export { MemberListScreen as default } from '../../../../features/admin/members/member-list-screen';
