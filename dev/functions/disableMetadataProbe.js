// Without it, firebase-admin probes the cloud metadata address for credentials.
process.env.METADATA_SERVER_DETECTION = 'none';
