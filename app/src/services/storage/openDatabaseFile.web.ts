// SQLCipher and SecureStore do not exist on the web.
export { openDatabaseAsync as openDatabaseFile } from 'expo-sqlite';
