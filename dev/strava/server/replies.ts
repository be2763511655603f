/** An error as Strava words it. */
export function refusal(
  status: number,
  message: string,
  [resource, field, code]: [resource: string, field: string, code: string],
): Response {
  return Response.json({ message, errors: [{ resource, field, code }] }, { status });
}

export function invalid(resource: string, field: string): Response {
  return refusal(400, 'Bad Request', [resource, field, 'invalid']);
}

export function serverError(): Response {
  return new Response('<html><h1>503 Service Unavailable</h1></html>', { status: 503 });
}

/** Writes each bigint as a bare number with all its digits, as Strava writes its 64-bit ids. */
export function jsonWithIds(body: object, status = 200): Response {
  const json = JSON.stringify(body, (_, value: unknown) =>
    typeof value === 'bigint' ? `bigint:${value}` : value,
  );
  return new Response(json.replace(/"bigint:(\d+)"/g, '$1'), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}
