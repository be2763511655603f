using System.Security.Cryptography;
using System.Text;
using Microsoft.AspNetCore.Mvc;

namespace StravaRelay;

/// <summary>The subscription through which Strava's terms require deauthorizations to be heard.</summary>
internal static class Webhook
{
    public static IResult Verify(
        [FromQuery(Name = "hub.challenge")] string challenge,
        [FromQuery(Name = "hub.verify_token")] string token,
        Settings settings) =>
        CryptographicOperations.FixedTimeEquals(Encoding.UTF8.GetBytes(token), Encoding.UTF8.GetBytes(settings.VerifyToken))
            ? Results.Json(new Dictionary<string, string> { ["hub.challenge"] = challenge })
            : Errors.WrongVerifyToken();

    /// <summary>
    /// The relay holds nothing of any athlete's to erase. The phone erases its own copy when Strava
    /// refuses its next refresh, which also shows that the event, which is not signed, was real.
    /// </summary>
    public static IResult Acknowledge() => Results.Ok();
}
