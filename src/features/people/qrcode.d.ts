// The part of `qrcode` that the code cards use. The package ships no types.
declare module 'qrcode' {
  export function create(text: string): { modules: { size: number; data: Uint8Array } };
}
