export { Changes as default } from '@/components/changes/Changes';
