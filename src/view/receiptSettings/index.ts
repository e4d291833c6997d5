export { ReceiptSettingsPage } from './ui/ReceiptSettingsPage';
