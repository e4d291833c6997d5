export { BackupPage } from './ui/BackupPage';
