export const DEV_API_URL = 'http://127.0.0.1:8080'
export const DEV_SUPPORT_ADDRESS = 'support@example.com'
