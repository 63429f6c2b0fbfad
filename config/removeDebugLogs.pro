# R8 runs only to remove these calls.
-assumenosideeffects class android.util.Log {
  public static int v(...);
  public static int d(...);
}

# Native modules use reflection and JNI, so nothing else is removed or renamed.
-keep class ** { *; }
-keepattributes *
-dontobfuscate
# Keeping every class also keeps references to optional libraries that the app does not include.
-dontwarn **
