import * as yup from 'yup';

export type Environment = Record<string, string | undefined>;

export interface ServerSettings {
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  /** Has no trailing slash. */
  publicUrl: string;
  secretKey: string;
  host: string;
  port: number;
  trustProxyHops: number;
  logLevel: string;
  loadGazetteer: boolean;
  maxConcurrentRequests: number;
  requestsPerMinute: number;
  signInsPerIpHour: number;
  termsUrl: string | null;
  privacyUrl: string | null;
  supportEmail: string | null;
}

/** A start-up failure that the operator can fix. It is printed without a stack trace. */
export class StartupError extends Error {}

const REQUIRED_MESSAGE = '${path} is not set';

function createIntegerSetting(min: number, max: number): yup.NumberSchema {
  const message = `\${path} must be an integer from ${min} to ${max}`;
  return yup.number().typeError(message).integer(message).min(min, message).max(max, message);
}

function createUrlSetting(...schemes: string[]): yup.StringSchema {
  const prefixes = schemes.map(scheme => `${scheme}://`);
  const message = `\${path} must be a URL that starts with ${prefixes.join(' or ')}`;
  return yup.string().matches(new RegExp(`^(${prefixes.join('|')})\\S+$`), message);
}

const environmentSchema = yup.object({
  DATABASE_URL: createUrlSetting('postgresql', 'postgres').required(REQUIRED_MESSAGE),
  DATABASE_POOL_SIZE: createIntegerSetting(2, 200).default(10),
  SMTP_URL: createUrlSetting('smtps', 'smtp').required(REQUIRED_MESSAGE),
  MAIL_FROM: yup
    .string()
    .matches(/@/, '${path} must contain an address')
    .required(REQUIRED_MESSAGE),
  PUBLIC_URL: createUrlSetting('https', 'http').required(REQUIRED_MESSAGE),
  SECRET_KEY: yup.string().min(32).required(REQUIRED_MESSAGE),
  HOST: yup.string().default('127.0.0.1'),
  PORT: createIntegerSetting(1, 65_535).default(4000),
  TRUST_PROXY_HOPS: createIntegerSetting(0, 10).default(0),
  LOG_LEVEL: yup.string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  LOAD_GAZETTEER: yup.boolean().typeError('${path} must be true or false').default(true),
  MAX_CONCURRENT_REQUESTS: createIntegerSetting(1, 1e6).default(2500),
  REQUESTS_PER_MINUTE: createIntegerSetting(1, 1e9).default(1200),
  SIGN_INS_PER_IP_HOUR: createIntegerSetting(1, 1e9).default(300),
  TERMS_URL: createUrlSetting('https'),
  PRIVACY_URL: createUrlSetting('https'),
  SUPPORT_EMAIL: yup.string().email(),
});

/** Validates the variables that `schema` names. An empty variable counts as unset. */
export function parseEnvironment<Schema extends yup.AnyObjectSchema>(
  schema: Schema,
  environment: Environment,
): yup.InferType<Schema> {
  const entries = Object.keys(schema.fields).map(name => [name, environment[name] || undefined]);
  try {
    return schema.validateSync(Object.fromEntries(entries), { abortEarly: false });
  } catch (error) {
    if (error instanceof yup.ValidationError) throw new StartupError(error.errors.join('; '));
    throw error;
  }
}

export function readSettings(environment: Environment): ServerSettings {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: values.PUBLIC_URL.replace(/\/+$/, ''),
    secretKey: values.SECRET_KEY,
    host: values.HOST,
    port: values.PORT,
    trustProxyHops: values.TRUST_PROXY_HOPS,
    logLevel: values.LOG_LEVEL,
    loadGazetteer: values.LOAD_GAZETTEER,
    maxConcurrentRequests: values.MAX_CONCURRENT_REQUESTS,
    requestsPerMinute: values.REQUESTS_PER_MINUTE,
    signInsPerIpHour: values.SIGN_INS_PER_IP_HOUR,
    termsUrl: values.TERMS_URL ?? null,
    privacyUrl: values.PRIVACY_URL ?? null,
    supportEmail: values.SUPPORT_EMAIL ?? null,
  };
}
