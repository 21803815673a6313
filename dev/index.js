import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createPortableServices } from '../services/createPortableServices';
import { start } from '../start';
import { BACKEND_PORT } from './ports.mjs';
import { createProStandIns } from './stand-ins/pro';

const isWeb = Platform.OS === 'web';
const hostname = isWeb ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
// Browser tests start a backend on an ephemeral port and set `waryBackendUrl` before the page loads.
const backendUrl = globalThis.waryBackendUrl ?? `http://${hostname}:${BACKEND_PORT}`;

// Loaded with require, because each module throws on import on the other platform.
const deviceServices = isWeb
  ? require('./stand-ins/web').createWebStandIns({ backendUrl })
  : require('../services/createPhoneServices').createPhoneServices();

start({ ...createPortableServices(backendUrl), ...deviceServices, ...createProStandIns({ backendUrl }) });
