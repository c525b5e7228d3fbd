import { Firestore } from "firebase-admin/firestore";
import type { TestBackend } from "./testBackend";

/** The fields of Firestore's get and query responses that each mark one document read. */
type ReadResponse = { found?: object; missing?: string; document?: object };

type GrpcCall = { methodDefinition: { responseDeserialize(bytes: Buffer): ReadResponse } };

/** Returns how many documents Firestore sends to the backend's handlers while `action` runs. */
export async function countDocumentReads(
  backend: TestBackend,
  action: () => Promise<unknown>,
): Promise<number> {
  let readCount = 0;

  function instrumentCall(call: GrpcCall): GrpcCall {
    function responseDeserialize(bytes: Buffer): ReadResponse {
      const response = call.methodDefinition.responseDeserialize(bytes);
      if (response.found || response.missing || response.document) readCount += 1;
      return response;
    }
    return { ...call, methodDefinition: { ...call.methodDefinition, responseDeserialize } };
  }

  const firestore = new Firestore({
    projectId: JSON.parse(JSON.stringify(backend.firestore)).projectId,
    "grpc.callInvocationTransformer": instrumentCall,
  });
  backend.overrideDependencies({ firestore });
  try {
    await action();
    return readCount;
  } finally {
    backend.overrideDependencies({ firestore: backend.firestore });
    await firestore.terminate();
  }
}
