const {
  createContext,
  Fragment,
  use,
  useEffect,
  useId,
  useImperativeHandle,
  useState,
} = require('react');
const libraryMock = require('@gorhom/bottom-sheet/mock');

const SetSheetsContext = createContext(null);

/** Like the library's portal, this renders the sheets after `children` and outside them. */
function BottomSheetModalProvider({ children }) {
  const [sheets, setSheets] = useState({});
  return (
    <SetSheetsContext value={setSheets}>
      {children}
      {Object.entries(sheets).map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </SetSheetsContext>
  );
}

/** Unlike the library's mock, this shows its content only between `present` and `dismiss`. */
function BottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);
  const setSheets = use(SetSheetsContext);
  const id = useId();

  useImperativeHandle(ref, () => {
    const dismiss = () => {
      setIsPresented(false);
      onDismiss?.();
    };
    return { present: () => setIsPresented(true), dismiss, close: dismiss };
  });

  useEffect(() => {
    if (!isPresented) return;
    setSheets((sheets) => ({ ...sheets, [id]: children }));
    return () => setSheets((sheets) => ({ ...sheets, [id]: null }));
  }, [children, id, isPresented, setSheets]);

  return null;
}

module.exports = { __esModule: true, ...libraryMock, BottomSheetModal, BottomSheetModalProvider };
