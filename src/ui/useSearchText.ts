import debounce from "lodash.debounce";
import { useEffect, useState } from "react";

const SEARCH_DEBOUNCE_MS = 100;

type SearchText = {
  /** What the field shows. */
  inputText: string;
  /** What to filter by. In a burst of typing it follows only the first and last keystrokes. */
  searchText: string;
  setText(text: string): void;
};

export function useSearchText(): SearchText {
  const [inputText, setInputText] = useState("");
  const [searchText, setSearchText] = useState("");
  const [debouncedSetSearchText] = useState(() =>
    debounce(setSearchText, SEARCH_DEBOUNCE_MS, { leading: true }),
  );
  useEffect(() => debouncedSetSearchText.cancel, [debouncedSetSearchText]);

  function setText(text: string): void {
    setInputText(text);
    debouncedSetSearchText(text);
    if (text === "") debouncedSetSearchText.flush();
  }

  return { inputText, searchText, setText };
}
