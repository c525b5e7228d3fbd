import { getUserMessage } from "@/domain/api";
import { useServices } from "@/providers";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

type LookupResult =
  | { status: "found"; postcode: string }
  | { status: "permission_denied" | "no_position" | "outside_area" };

const MESSAGES: Record<LookupResult["status"], string> = {
  found: "We've filled in the nearest postcode. Check it's yours.",
  permission_denied: "No problem. Type your postcode instead.",
  no_position:
    "We couldn't find your location. Check that precise location is on, or type your postcode.",
  outside_area: "You don't seem to be near us right now. Type the postcode instead.",
};

type LocationLookup = {
  isOffered: boolean;
  isPending: boolean;
  /** The outcome of the last lookup, written for the user. */
  message: string | undefined;
  start(): void;
  reset(): void;
};

/** "Use my location": finds the nearest postcode, and is no longer offered once denied. */
export function useLocationLookup(onPostcodeFound: (postcode: string) => void): LocationLookup {
  const { api, geolocation } = useServices();
  const [isOffered, setIsOffered] = useState(false);

  useEffect(() => {
    void geolocation.isPermissionDenied().then((isDenied) => setIsOffered(!isDenied));
  }, [geolocation]);

  const { mutate, reset, isPending, data, error } = useMutation({
    async mutationFn(): Promise<LookupResult> {
      if (!(await geolocation.requestPermission())) return { status: "permission_denied" };
      const position = await geolocation.getPosition();
      if (!position) return { status: "no_position" };
      const { postcode } = await api.call("reverseGeocode", position);
      return postcode ? { status: "found", postcode } : { status: "outside_area" };
    },
    onSuccess(result) {
      if (result.status === "permission_denied") setIsOffered(false);
    },
  });

  function start(): void {
    // `reset` cancels this callback, so a late result cannot overwrite a postcode typed meanwhile.
    mutate(undefined, {
      onSuccess(result) {
        if (result.status === "found") onPostcodeFound(result.postcode);
      },
    });
  }

  const message = error ? getUserMessage(error) : data && MESSAGES[data.status];
  return { isOffered, isPending, message, start, reset };
}
