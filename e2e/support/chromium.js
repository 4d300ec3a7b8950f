import which from 'which';

const QUIET_NETWORK = ['--disable-quic', '--disable-background-networking', '--disable-component-update'];

export const LAUNCH_OPTIONS = {
  executablePath: which.sync(process.env.PLINTH_CHROMIUM ?? 'chromium'),
  args: QUIET_NETWORK,
};
