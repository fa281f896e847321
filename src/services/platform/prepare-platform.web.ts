import '@/services/platform/browser.css';
