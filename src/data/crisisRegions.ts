// Numbers are in national dialling format. docs/safety.md lists the sources of each one.

export interface EmergencyNumber {
  service: 'emergency' | 'ambulance';
  phone: string;
}

export interface CrisisLine {
  name: string;
  phone?: string;
  sms?: string;
  /** The word that the first text message must contain. */
  smsKeyword?: string;
  /** Daily hours in the line's local time. A line without them is always open. */
  hours?: { from: string; to: string };
  note?: 'mobileOnly' | 'optionFive' | 'inDutch' | 'inFrench' | 'generalHealth';
}

export interface CrisisRegion {
  emergencyNumbers: EmergencyNumber[];
  lines: CrisisLine[];
}

const EMERGENCY_112: EmergencyNumber = { service: 'emergency', phone: '112' };
const EMERGENCY_911: EmergencyNumber = { service: 'emergency', phone: '911' };

export const CRISIS_REGIONS = {
  AR: {
    emergencyNumbers: [EMERGENCY_911, { service: 'ambulance', phone: '107' }],
    lines: [{ name: 'Línea Nacional de Salud Mental', phone: '0800 999 0091' }],
  },
  AT: { emergencyNumbers: [EMERGENCY_112], lines: [{ name: 'TelefonSeelsorge', phone: '142' }] },
  AU: {
    emergencyNumbers: [{ service: 'emergency', phone: '000' }],
    lines: [{ name: 'Lifeline', phone: '13 11 14', sms: '0477 13 11 14' }],
  },
  BE: {
    emergencyNumbers: [EMERGENCY_112],
    lines: [
      { name: 'Zelfmoordlijn', phone: '1813', note: 'inDutch' },
      { name: 'Centre de Prévention du Suicide', phone: '0800 32 123', note: 'inFrench' },
    ],
  },
  BR: {
    emergencyNumbers: [{ service: 'ambulance', phone: '192' }],
    lines: [{ name: 'Centro de Valorização da Vida', phone: '188' }],
  },
  CA: {
    emergencyNumbers: [EMERGENCY_911],
    lines: [{ name: '9-8-8 Suicide Crisis Helpline', phone: '988', sms: '988' }],
  },
  CH: {
    emergencyNumbers: [{ service: 'ambulance', phone: '144' }, EMERGENCY_112],
    lines: [{ name: 'Die Dargebotene Hand', phone: '143' }],
  },
  CL: {
    emergencyNumbers: [{ service: 'ambulance', phone: '131' }],
    lines: [
      { name: 'Línea de Prevención del Suicidio', phone: '*4141', note: 'mobileOnly' },
      { name: 'Salud Responde', phone: '600 360 7777', note: 'generalHealth' },
    ],
  },
  CO: {
    emergencyNumbers: [{ service: 'emergency', phone: '123' }],
    lines: [{ name: 'Línea 106', phone: '106' }],
  },
  DE: {
    emergencyNumbers: [EMERGENCY_112],
    lines: [{ name: 'TelefonSeelsorge', phone: '0800 111 0 111' }],
  },
  ES: { emergencyNumbers: [EMERGENCY_112], lines: [{ name: 'Línea 024', phone: '024' }] },
  FR: {
    emergencyNumbers: [EMERGENCY_112],
    lines: [{ name: 'Numéro national de prévention du suicide', phone: '3114' }],
  },
  GB: {
    emergencyNumbers: [{ service: 'emergency', phone: '999' }],
    lines: [
      { name: 'Samaritans', phone: '116 123' },
      { name: 'Shout', sms: '85258', smsKeyword: 'SHOUT' },
    ],
  },
  IE: {
    emergencyNumbers: [EMERGENCY_112],
    lines: [
      { name: 'Samaritans', phone: '116 123' },
      { name: 'Pieta', phone: '1800 247 247', sms: '51444', smsKeyword: 'HELP' },
    ],
  },
  IN: { emergencyNumbers: [EMERGENCY_112], lines: [{ name: 'Tele MANAS', phone: '14416' }] },
  IT: {
    emergencyNumbers: [EMERGENCY_112],
    lines: [
      {
        name: 'Telefono Amico Italia',
        phone: '02 2327 2327',
        hours: { from: '09:00', to: '24:00' },
      },
    ],
  },
  MK: { emergencyNumbers: [EMERGENCY_112, { service: 'ambulance', phone: '194' }], lines: [] },
  MX: {
    emergencyNumbers: [EMERGENCY_911],
    lines: [{ name: 'Línea de la Vida', phone: '800 911 2000' }],
  },
  NL: {
    emergencyNumbers: [EMERGENCY_112],
    lines: [{ name: '113 Zelfmoordpreventie', phone: '113' }],
  },
  NZ: {
    emergencyNumbers: [{ service: 'emergency', phone: '111' }],
    lines: [{ name: '1737 Need to talk?', phone: '1737', sms: '1737' }],
  },
  PE: {
    emergencyNumbers: [{ service: 'ambulance', phone: '106' }],
    lines: [{ name: 'Línea 113', phone: '113', note: 'optionFive' }],
  },
  PT: {
    emergencyNumbers: [EMERGENCY_112],
    lines: [{ name: 'Linha Nacional de Prevenção do Suicídio', phone: '1411' }],
  },
  US: {
    emergencyNumbers: [EMERGENCY_911],
    lines: [{ name: '988 Suicide & Crisis Lifeline', phone: '988', sms: '988' }],
  },
  UY: {
    emergencyNumbers: [EMERGENCY_911],
    lines: [{ name: 'Línea Vida', phone: '*0767', note: 'mobileOnly' }],
  },
  ZA: {
    emergencyNumbers: [EMERGENCY_112, { service: 'ambulance', phone: '10177' }],
    lines: [{ name: 'SADAG Suicide Crisis Line', phone: '0800 567 567' }],
  },
} satisfies Record<string, CrisisRegion>;

/** The code that CLDR uses for an unknown region. */
export const UNKNOWN_REGION_CODE = 'ZZ';

export type CrisisRegionCode = keyof typeof CRISIS_REGIONS | typeof UNKNOWN_REGION_CODE;

export const KNOWN_REGION_CODES = Object.keys(CRISIS_REGIONS) as (keyof typeof CRISIS_REGIONS)[];
