export { LatencyScreen as default } from '@/components/latency/latency-screen';
