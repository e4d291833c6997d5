export { ReceiptSettingsPage as default } from '~/view/receiptSettings';
