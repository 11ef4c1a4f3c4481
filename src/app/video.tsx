export { VideoScreen as default } from '@/components/video/video-screen';
