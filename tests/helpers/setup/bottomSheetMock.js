const { useImperativeHandle, useState } = require('react');
const libraryMock = require('@gorhom/bottom-sheet/mock');

/** Unlike the library's mock, this shows its content only between `present` and `dismiss`. */
function BottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => {
    const dismiss = () => {
      setIsPresented(false);
      onDismiss?.();
    };
    return { present: () => setIsPresented(true), dismiss, close: dismiss };
  });

  return isPresented ? children : null;
}

module.exports = { __esModule: true, ...libraryMock, BottomSheetModal };
