export { HealthSettingsScreen as default } from '../../src/components/health/HealthSettingsScreen';
