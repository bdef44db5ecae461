export { NewMember as default } from '@/components/members/MemberEditor';
