using System.Net;
using System.Net.Sockets;
using System.Threading.RateLimiting;
using Microsoft.AspNetCore.HttpOverrides;

namespace StravaRelay;

internal static class Limits
{
    public const int MaxBodyBytes = 4096;
    public const string Riders = nameof(Riders);
    public const string Webhook = nameof(Webhook);

    // Strava reports on every rider from a few addresses, and an event costs no call to Strava.
    private const int WebhookEventsPerMinute = 6000;

    public static void AddLimits(this WebApplicationBuilder builder, Settings settings)
    {
        builder.WebHost.ConfigureKestrel(kestrel => kestrel.Limits.MaxRequestBodySize = MaxBodyBytes);

        builder.Services.Configure<ForwardedHeadersOptions>(forwarded =>
        {
            // Believed from anyone, the header would let a caller choose its own allowance.
            forwarded.ForwardedHeaders = settings.TrustedProxies.Count > 0 ? ForwardedHeaders.XForwardedFor : ForwardedHeaders.None;
            forwarded.KnownProxies.Clear();
            forwarded.KnownIPNetworks.Clear();
            foreach (var network in settings.TrustedProxies)
            {
                forwarded.KnownIPNetworks.Add(network);
            }
        });

        builder.Services.AddRateLimiter(limiter =>
        {
            limiter.RejectionStatusCode = StatusCodes.Status429TooManyRequests;
            limiter.OnRejected = (rejected, _) =>
            {
                rejected.HttpContext.Response.Headers.RetryAfter = "60";
                return ValueTask.CompletedTask;
            };
            limiter.AddPolicy(Riders, context => PerMinute(context, settings.RequestsPerMinute));
            limiter.AddPolicy(Webhook, context => PerMinute(context, WebhookEventsPerMinute));
        });
    }

    private static RateLimitPartition<string> PerMinute(HttpContext context, int requests) =>
        RateLimitPartition.GetFixedWindowLimiter(
            Caller(context.Connection.RemoteIpAddress),
            _ => new FixedWindowRateLimiterOptions { PermitLimit = requests, Window = TimeSpan.FromMinutes(1) });

    // One IPv6 subscriber has a whole /64 to choose from.
    private static string Caller(IPAddress? address) =>
        address is { AddressFamily: AddressFamily.InterNetworkV6, IsIPv4MappedToIPv6: false }
            ? Convert.ToHexString(address.GetAddressBytes(), 0, 8)
            : $"{address?.MapToIPv4()}";
}
