using System.Net;

namespace StravaRelay;

// Not a record, whose ToString would print the secrets.
internal sealed class Settings
{
    public required string ClientId { get; init; }
    public required string ClientSecret { get; init; }
    public required string VerifyToken { get; init; }
    public required Uri StravaUrl { get; init; }
    public required int RequestsPerMinute { get; init; }
    public required IReadOnlyList<IPNetwork> TrustedProxies { get; init; }

    /// <exception cref="FormatException">Names the variable that is missing or wrong.</exception>
    public static Settings Read(IConfiguration environment)
    {
        string Text(string name, string? fallback = null) =>
            environment[name] is { Length: > 0 } value ? value : fallback ?? throw new FormatException($"Set {name}.");

        return new Settings
        {
            ClientId = Text("STRAVA_CLIENT_ID"),
            ClientSecret = Text("STRAVA_CLIENT_SECRET"),
            VerifyToken = Text("STRAVA_VERIFY_TOKEN"),
            StravaUrl = ParseUrl(Text("STRAVA_URL", "https://www.strava.com")),
            RequestsPerMinute = ParseRate(Text("REQUESTS_PER_MINUTE", "30")),
            TrustedProxies = [.. Text("TRUSTED_PROXIES", "").Split(',', StringSplitOptions.RemoveEmptyEntries).Select(ParseNetwork)],
        };
    }

    private static Uri ParseUrl(string text) =>
        Uri.TryCreate(text, UriKind.Absolute, out var url) && url is { Scheme: "https" } or { Scheme: "http", IsLoopback: true }
            ? url
            : throw new FormatException("STRAVA_URL must be an https address: the client secret is sent to it.");

    private static int ParseRate(string text) =>
        int.TryParse(text, out var rate) && rate > 0
            ? rate
            : throw new FormatException("REQUESTS_PER_MINUTE must be a whole number above 0.");

    private static IPNetwork ParseNetwork(string text) =>
        IPNetwork.TryParse(text.Trim(), out var network)
            ? network
            : throw new FormatException("TRUSTED_PROXIES must list networks such as 10.0.0.0/8, with commas between.");
}
