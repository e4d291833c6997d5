export { BackupPage as default } from '~/view/backup';
