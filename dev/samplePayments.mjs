import crc16ccitt from 'crc/crc16ccitt';

const encodeField = (tag, value) => `${tag}${String(value.length).padStart(2, '0')}${value}`;

/** A Pix code of a made-up bakery that pays `accountKey`. */
function createPixCode(accountKey = '5f0c8e1a-7d34-4b6e-a2c9-02ab55d0e713') {
  const body = [
    encodeField('00', '01'),
    encodeField('26', encodeField('00', 'br.gov.bcb.pix') + encodeField('01', accountKey)),
    encodeField('52', '0000'),
    encodeField('53', '986'),
    encodeField('54', '18.50'),
    encodeField('58', 'BR'),
    encodeField('59', 'PADARIA EXEMPLO'),
    encodeField('60', 'SAO PAULO'),
    '6304',
  ].join('');
  return body + crc16ccitt(body).toString(16).toUpperCase().padStart(4, '0');
}

export const PIX_CODE = createPixCode();
export const SWAPPED_PIX_CODE = createPixCode('b81d4c57-0e92-4f13-8c6a-9f417c2e30aa');
export const ALTERED_PIX_CODE = PIX_CODE.replace('18.50', '98.50');
