const HALVES = new Float32Array(2 ** 16).map((_, bits) => {
    const [sign, exponent, fraction] = [bits >> 15 ? -1 : 1, (bits >> 10) & 31, bits & 1023];
    return sign * (exponent === 0 ? fraction * 2 ** -24 : (1024 + fraction) * 2 ** (exponent - 25));
});

/** Reads finite half-precision numbers, for which Node 20 has no array. */
export const fromHalves = (bits: Uint16Array): Float32Array =>
    new Float32Array(bits.length).map((_, at) => HALVES[bits[at]]);
