/** The zone rules of five years before and after the package's release. The full data adds 0.7 MB. */
export { default as moment } from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
