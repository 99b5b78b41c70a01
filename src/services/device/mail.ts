import { Linking } from 'react-native';
import Share from 'react-native-share';
import type { Mail } from '../mail';

/** RFC 6068 asks for CRLF line breaks. */
const encode = (text: string): string => encodeURIComponent(text.replace(/\r?\n/g, '\r\n'));

export const deviceMail: Mail = {
  async compose({ to, subject, body }) {
    if (to === null) {
      await Share.open({ subject, message: body, failOnCancel: false });
    } else {
      const address = to.split('@').map(encode).join('@');
      await Linking.openURL(`mailto:${address}?subject=${encode(subject)}&body=${encode(body)}`);
    }
  },
};
