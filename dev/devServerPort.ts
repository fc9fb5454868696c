export const DEV_SERVER_PORT = 3000
