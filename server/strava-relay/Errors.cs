namespace StravaRelay;

/// <summary>Every failure is <c>{ error, message }</c>.</summary>
internal static class Errors
{
    /// <summary>The app takes this, and nothing else, to mean that its access has ended.</summary>
    public static IResult InvalidGrant() => Reply(400, "invalid_grant", "Strava does not know this code or token.");

    public static IResult Missing(string field) => Reply(400, "bad_request", $"The body needs a string named {field}.");

    public static IResult For(int status) => status switch
    {
        404 or 405 => Reply(status, "not_found", "There is no such route."),
        413 => Reply(status, "too_large", $"A body may hold {Limits.MaxBodyBytes} bytes."),
        429 => Reply(status, "rate_limited", "Too many requests. Try again later."),
        >= 500 => Reply(status, "strava_unavailable", "Strava gave no usable answer."),
        _ => Reply(status, "bad_request", "The request is malformed. A body must be a JSON object."),
    };

    public static IResult WrongVerifyToken() => Reply(403, "forbidden", "The verify token is wrong.");

    private static IResult Reply(int status, string error, string message) =>
        Results.Json(new { error, message }, statusCode: status);
}
