export { HealthOnboardingScreen as default } from '../../src/components/health/HealthOnboardingScreen';
