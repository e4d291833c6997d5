export { BackupFlow } from './ui/BackupFlow';
