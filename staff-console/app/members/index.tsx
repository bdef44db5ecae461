export { MemberSearch as default } from '@/components/members/MemberSearch';
