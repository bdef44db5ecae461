export { PushEditor as default } from '@/components/push/PushEditor';
