using System.Net;
using System.Net.Http.Headers;
using System.Text;
using System.Text.Json;
using System.Text.Json.Serialization;

namespace StravaRelay;

/// <summary>Adds the client secret to a call, and passes on only what the app needs of the reply.</summary>
internal sealed partial class StravaOAuth(Settings settings, ILogger<StravaOAuth> logger) : IDisposable
{
    private static readonly JsonSerializerOptions Json = new()
    {
        PropertyNamingPolicy = JsonNamingPolicy.SnakeCaseLower,
        RespectNullableAnnotations = true,
        RespectRequiredConstructorParameters = true,
    };

    // A redirect would carry the secret elsewhere, and a cookie would pass from one rider to the next.
    private readonly HttpClient http = new(new SocketsHttpHandler
    {
        AllowAutoRedirect = false,
        UseCookies = false,
        PooledConnectionLifetime = TimeSpan.FromMinutes(5),
    })
    {
        BaseAddress = settings.StravaUrl,
        // The app gives up after 30 s.
        Timeout = TimeSpan.FromSeconds(20),
        MaxResponseContentBufferSize = 64 * 1024,
    };

    public Task<IResult> Exchange(string code) => RequestTokens("authorization_code", new("code", code));

    public Task<IResult> Refresh(string token) => RequestTokens("refresh_token", new("refresh_token", token));

    public Task<IResult> Revoke(string token)
    {
        var credentials = Convert.ToBase64String(Encoding.UTF8.GetBytes($"{settings.ClientId}:{settings.ClientSecret}"));
        return Post("/oauth/revoke", [new("token", token)], _ => Results.NoContent(), new("Basic", credentials));
    }

    public void Dispose() => http.Dispose();

    private Task<IResult> RequestTokens(string grantType, KeyValuePair<string, string> grant) =>
        Post(
            "/oauth/token",
            [new("client_id", settings.ClientId), new("client_secret", settings.ClientSecret), new("grant_type", grantType), grant],
            body => Results.Json(JsonSerializer.Deserialize<Tokens>(body, Json) ?? throw new JsonException()));

    private async Task<IResult> Post(
        string path,
        KeyValuePair<string, string>[] form,
        Func<byte[], IResult> onSuccess,
        AuthenticationHeaderValue? authorization = null)
    {
        using var request = new HttpRequestMessage(HttpMethod.Post, path) { Content = new FormUrlEncodedContent(form) };
        request.Headers.Authorization = authorization;
        try
        {
            using var response = await http.SendAsync(request);
            var body = await response.Content.ReadAsByteArrayAsync();
            if (response.IsSuccessStatusCode)
            {
                return onSuccess(body);
            }
            if (response.StatusCode is HttpStatusCode.BadRequest or HttpStatusCode.Unauthorized && BlamesTheGrant(body))
            {
                return Errors.InvalidGrant();
            }
            LogFailure(path, $"HTTP {(int)response.StatusCode}");
            return Errors.For(response.StatusCode == HttpStatusCode.TooManyRequests ? 429 : 502);
        }
        catch (Exception error) when (error is HttpRequestException or TaskCanceledException or JsonException)
        {
            // Only its kind, because a message might quote the reply.
            LogFailure(path, error.GetType().Name);
            return Errors.For(502);
        }
    }

    // Strava refuses a wrong client id or secret with the same statuses. That must sign no rider out.
    private static bool BlamesTheGrant(byte[] body) =>
        JsonSerializer.Deserialize<Fault>(body, Json) is { } fault
        && fault.Errors.Any(error => error?.Resource is "AuthorizationCode" or "RefreshToken");

    [LoggerMessage(LogLevel.Warning, "Strava's {Path} failed: {Cause}")]
    private partial void LogFailure(string path, string cause);

    private sealed record Tokens(string AccessToken, string RefreshToken, long ExpiresAt, Athlete? Athlete = null);

    // As a string, because JavaScript's numbers do not hold 64 bits.
    private sealed record Athlete([property: JsonNumberHandling(JsonNumberHandling.WriteAsString)] long Id);

    private sealed record Fault(FaultDetail?[] Errors);

    private sealed record FaultDetail(string Resource);
}
