export { pathOfLink as redirectSystemPath } from '@/features/outside/pathOfLink';
