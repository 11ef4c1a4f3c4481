export { MonitorScreen as default } from '@/components/monitor/monitor-screen';
