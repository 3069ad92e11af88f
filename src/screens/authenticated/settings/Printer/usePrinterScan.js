import { useEffect, useState } from 'react';

import { useAdapters } from '../../../../hooks/runtime';

/** Scans once, from mount until the scan ends or the component unmounts. */
export function usePrinterScan() {
  const { printer } = useAdapters();
  const [printers, setPrinters] = useState([]);
  const [isScanning, setIsScanning] = useState(true);
  const [errorCode, setErrorCode] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    printer
      .scan({
        signal: controller.signal,
        onPrinterFound: (foundPrinter) => setPrinters((current) => [...current, foundPrinter]),
      })
      .catch((error) => setErrorCode(error.code))
      .finally(() => setIsScanning(false));
    return () => controller.abort();
  }, [printer]);

  return { printers, isScanning, errorCode };
}
