import type { ExportKind, FileExchange, OutgoingFile, PickedFile } from '@/services/FileExchange';

/** A download stands in for the share sheet, and the browser's file chooser for the phone's. */
export function browserFileExchange(): FileExchange {
  const addresses: string[] = [];

  function create(name: string, kind: ExportKind): OutgoingFile {
    const parts: Blob[] = [];
    return {
      append: (bytes) => void parts.push(new Blob([bytes.slice()])),
      async share() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(parts));
        link.download = `${name}.${kind}`;
        link.click();
        addresses.push(link.href);
      },
      discard: () => void parts.splice(0),
    };
  }

  return {
    create,
    pick,
    clear: () => addresses.splice(0).forEach((address) => URL.revokeObjectURL(address)),
  };
}

async function pick(): Promise<PickedFile | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  const file = input.files?.item(0);
  if (!file) return undefined;
  return {
    size: file.size,
    read: async (start, length) =>
      new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    // The browser makes no copy.
    discard: () => {},
  };
}
